/** Returns the name to display for a map face or a dating face. */
export const getFaceName = (face) => face.name ?? face.displayName ?? face.handle;

/** Returns the avatar URL of a map face or a dating face, or undefined when it shows no photo. */
export const getFacePhotoUrl = (face) => face.photos?.[0] ?? face.photoUrl;
