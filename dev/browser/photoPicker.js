function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/jpeg,image/png',
      oncancel: () => resolve(null),
      onchange: () => resolve({ uri: URL.createObjectURL(input.files[0]), file: input.files[0] }),
    });
    input.click();
  });
}

export const browserPhotoPicker = {
  requestCameraPermission: async () =>
    (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
  takePhoto: chooseFile,
  choosePhoto: chooseFile,
  deletePhoto: ({ uri }) => URL.revokeObjectURL(uri),
  openSettings: async () => {},
};
