export const presentBlock = ({ id, source, face, createdAt }) => ({
  id,
  source,
  targetId: face.id,
  name: face.name,
  handle: face.handle,
  photoUrl: face.photoUrl,
  createdAt,
});
