import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDialogs } from '@/context/DialogContext';
import { useServices } from '@/context/GiftDataContext';
import { PermissionError } from '@/domain/errors';
import { savePhoto } from '@/workflows/photoFiles';

/**
 * Gets a form's photo from the library, the camera or the clipboard.
 *
 * Android may end the app while a picker is open, so the form's values and the navigation stack
 * are stored first. The navigator reopens them at the next launch, with `draftValues`.
 */
export function usePhotoPicker({ values, draftValues, onChange }) {
  const navigation = useNavigation();
  const { repository, device } = useServices();
  const { confirm, showError, showMenu, showNotice } = useDialogs();
  const [isSaving, setIsSaving] = useState(false);
  const newPhotoNamesRef = useRef([]);
  const isMountedRef = useRef(false);
  const { imageSources } = device;
  const { photoName } = values;

  async function explainCameraDenial() {
    const shouldOpenSettings = await confirm({
      title: "Garland can't use the camera",
      message: 'Allow camera access in Settings, or choose a photo from your library instead.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await device.links.openSettings();
  }

  function showFailure(error) {
    if (error instanceof PermissionError) explainCameraDenial();
    else showError("The photo wasn't added", error);
  }

  /** Waits for a picker, deletes the stored draft and saves the image, if there is one. */
  async function receiveImage(imagePromise) {
    await Promise.allSettled([imagePromise]);
    // Android recreated the activity meanwhile. The reopened form receives the image.
    if (!isMountedRef.current) return;
    await repository.saveUiState('draft', null);
    const image = await imagePromise;
    if (!image) return;
    setIsSaving(true);
    const newPhotoName = await savePhoto(device, image).finally(() => setIsSaving(false));
    newPhotoNamesRef.current.push(newPhotoName);
    onChange(newPhotoName);
  }

  async function pickImage(getImage) {
    const routes = navigation.getState().routes.map(({ name, params }) => ({ name, params }));
    await repository.saveUiState('draft', { routes, values });
    await receiveImage(getImage());
  }

  async function readClipboardImage() {
    const image = await imageSources.readClipboardImage();
    if (!image) {
      showNotice({
        title: 'Nothing was pasted',
        message: 'Copy the picture again and allow pasting.',
      });
    }
    return image;
  }

  async function openMenu() {
    const canPaste = await imageSources.hasClipboardImage().catch(() => false);
    const createSourceOption = (label, icon, getImage) => ({
      label,
      icon,
      tone: 'mint',
      onSelect: () => pickImage(getImage).catch(showFailure),
    });
    await showMenu({
      title: photoName ? 'Photo' : 'Add a photo',
      options: [
        photoName && {
          label: 'View photo',
          icon: 'expand-outline',
          onSelect: () => navigation.navigate('Photo', { photoName }),
        },
        createSourceOption('Take photo', 'camera-outline', imageSources.takePhoto),
        createSourceOption('Choose from library', 'images-outline', imageSources.pickFromLibrary),
        canPaste && createSourceOption('Paste image', 'clipboard-outline', readClipboardImage),
        photoName && {
          label: 'Remove photo',
          icon: 'trash-outline',
          isDestructive: true,
          onSelect: () => onChange(null),
        },
      ],
    });
  }

  const resumeDraft = useEffectEvent(() =>
    receiveImage(imageSources.getPendingImage()).catch(showFailure),
  );
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- State is set only after the image arrives.
    if (draftValues) resumeDraft();
  }, [draftValues]);

  // When the form closes, the photos that it did not save are deleted.
  useEffect(() => {
    const newPhotoNames = newPhotoNamesRef.current;
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      repository.deleteUnusedPhotos(newPhotoNames);
    };
  }, [repository]);

  return { isSaving, openMenu };
}
