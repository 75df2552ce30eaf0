/** `addTo` puts the file into a form as its `file` part. */
export type PickedSpreadsheet = {name: string; sizeBytes: number; addTo(form: FormData): void};

/** Gives nothing if the picker is closed. */
export type PickSpreadsheet = (maxBytes: number) => Promise<PickedSpreadsheet | undefined>;
