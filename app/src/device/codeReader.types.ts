export type PictureReading = {kind: 'read'; code: string} | {kind: 'noCode'} | {kind: 'cancelled'};

/** Lets the officer choose a picture, and reads the QR code in it. */
export type ReadCodeFromPicture = () => Promise<PictureReading>;
