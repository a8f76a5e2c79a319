import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { parseFields } from '@/domain/fields';
import { useExclusiveAction } from './useExclusiveAction';
import { useLeaveGuard } from './useLeaveGuard';
import { usePhotoPicker } from './usePhotoPicker';

/**
 * The state of an add or edit form with a photo. The route's `draftValues` override `initialValues`.
 * @param {object} parsers A parser from domain/ for each value that needs one.
 * @param {(fields: object) => Promise<{ isSaved, result }>} save Writes the parsed values.
 */
export function useForm({ initialValues, parsers, save }) {
  const draftValues = useRoute().params?.draftValues;
  const [savedValues, setSavedValues] = useState(initialValues);
  const [values, setValues] = useState({ ...initialValues, ...draftValues });
  const [errors, setErrors] = useState({});
  const runExclusively = useExclusiveAction();
  const leaveScreen = useLeaveGuard(
    Object.keys(values).some((name) => values[name] !== savedValues[name]),
  );

  function setValue(name, value) {
    setValues((current) => ({ ...current, [name]: value }));
    setErrors((current) => ({ ...current, [name]: undefined }));
  }

  const photoPicker = usePhotoPicker({
    values,
    draftValues,
    onChange: (photoName) => setValue('photoName', photoName),
  });

  return {
    photoPicker,
    values,
    errors,
    setValue,
    leaveScreen,

    /** Returns the props that connect a TextField to the value `name`. */
    bindField: (name) => ({
      value: values[name],
      error: errors[name],
      onChangeText: (text) => setValue(name, text),
    }),

    /** Replaces the values, with nothing unsaved. */
    reset(nextValues) {
      setSavedValues(nextValues);
      setValues(nextValues);
    },

    /** Validates and saves, then calls `onSaved(result, fields)`. A failure keeps the values. */
    submit: (onSaved) =>
      runExclusively(async () => {
        if (photoPicker.isSaving) return;
        const { fields, errors: fieldErrors } = parseFields(values, parsers);
        setErrors(fieldErrors);
        if (Object.keys(fieldErrors).length > 0) return;
        const { isSaved, result } = await save(fields);
        if (!isSaved) return;
        setSavedValues(values);
        onSaved(result, fields);
      }),
  };
}
