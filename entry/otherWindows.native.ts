/** A phone's external display is drawn natively, so only the app's own window runs this code. */
export const startOtherWindow = (): boolean => false;
