import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/**
 * Holds the photo that the player took or chose, and deletes it from the phone when it is replaced
 * or the screen closes. `failure` is null, 'cameraDenied' or 'unreadable'.
 */
export function useIdentityPhoto() {
  const { photoPicker } = useServices();
  const [photo, setPhoto] = useState(null);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    if (photo) return () => photoPicker.deletePhoto(photo);
  }, [photo, photoPicker]);

  async function loadPhoto(pickPhoto) {
    setFailure(null);
    try {
      const pickedPhoto = await pickPhoto();
      if (pickedPhoto) setPhoto(pickedPhoto);
    } catch {
      setFailure('unreadable');
    }
  }

  async function takePhoto() {
    if (await photoPicker.requestCameraPermission()) await loadPhoto(photoPicker.takePhoto);
    else setFailure('cameraDenied');
  }

  return {
    photo,
    failure,
    takePhoto,
    choosePhoto: () => loadPhoto(photoPicker.choosePhoto),
    clearPhoto: () => setPhoto(null),
    openSettings: photoPicker.openSettings,
  };
}
