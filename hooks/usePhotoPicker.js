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

  async function attachImage(getImage) {
    try {
      const routes = navigation.getState().routes.map(({ name, params }) => ({ name, params }));
      await repository.saveUiState('draft', { routes, values });
      const image = await getImage().finally(() => repository.saveUiState('draft', null));
      if (!image) return;
      setIsSaving(true);
      const newPhotoName = await savePhoto(device, image);
      newPhotoNamesRef.current.push(newPhotoName);
      onChange(newPhotoName);
    } catch (error) {
      if (error instanceof PermissionError) explainCameraDenial();
      else showError("The photo wasn't added", error);
    } finally {
      setIsSaving(false);
    }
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
      onSelect: () => attachImage(getImage),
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

  const resumeDraft = useEffectEvent((getImage) => attachImage(getImage));
  useEffect(() => {
    if (!draftValues) return;
    imageSources.getPendingImage().then(
      (image) => resumeDraft(async () => image),
      (error) => resumeDraft(() => Promise.reject(error)),
    );
  }, [draftValues, imageSources]);

  // When the form closes, the photos that it did not save are deleted.
  useEffect(() => {
    const newPhotoNames = newPhotoNamesRef.current;
    return () => repository.deleteUnusedPhotos(newPhotoNames);
  }, [repository]);

  return { isSaving, openMenu };
}
