/** A local JPEG as a part of a FormData. React Native reads the file itself, given this shape. */
export const uploadPart = async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' });
