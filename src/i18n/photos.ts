export const photos = {
  add: 'Add a photo',
  camera: 'Take a photo',
  library: 'Choose from your photos',
  deniedTitle: 'Porchnote can’t use the camera',
  deniedMessage:
    'To take a photo here, allow the camera for Porchnote in Settings. You can still choose a photo you already have, or carry on without one.',
  notNow: 'Not now',
  noCamera: 'The camera couldn’t be opened. Choose from your photos instead.',
  notAPicture: 'That file isn’t a picture Porchnote can open. Try a JPEG or PNG.',
  full: (limit: number): string => `Up to ${limit} photos can be added. Remove one first.`,
  roomFor: (count: number): string =>
    count === 1
      ? 'There was room for one photo, so the first was added.'
      : `There was room for ${count} photos, so the first ${count} were added.`,

  title: 'Photos',
  nth: (position: number, count: number): string =>
    count === 1 ? 'Photo' : `Photo ${position} of ${count}`,
  remove: (position: number): string => `Remove photo ${position}`,
  previous: 'Previous photo',
  next: 'Next photo',
  preparing: 'Getting a photo ready',
  sending: (percent: number): string => `Sending, ${percent}%`,
  onItsWay: 'A photo is on its way',
  notHere: 'This photo isn’t on this device yet. It will load when you’re connected.',
  smallOnly: 'This is a small copy. The full photo will load when you’re connected.',

  notSent: 'Couldn’t be sent',
  refused: (reason: string): string => `A photo couldn’t be sent. ${reason}`,
  tooLarge: 'It is larger than your Porchnote server accepts.',
  lost: 'A photo is no longer on this device, so it couldn’t be sent. Please add it again.',
  unsentBanner: (count: number): string =>
    count === 1 ? 'A photo couldn’t be sent.' : `${count} photos couldn’t be sent.`,
  view: 'View',
  saveCopy: 'Save a copy',
  withdrawTitle: 'Remove this photo?',
  withdrawMessage: 'It hasn’t been sent, and will be removed from Porchnote on this device.',
};
