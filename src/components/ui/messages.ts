export const SAVE_FAILED_MESSAGE = "Couldn't save. Check your phone's storage and try again.";
