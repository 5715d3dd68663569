export const QrCamera = () => null;
