/** A browser holds plain files only in memory. */
export async function removeTemporaryFiles(): Promise<void> {}
