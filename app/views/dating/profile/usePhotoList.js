import { useController } from 'react-hook-form';
import { usePickPhoto } from '../../../hooks/usePickPhoto';
import { reasonFor } from '../../../services/apiError';

const zipPhotos = (ids, urls) => ids.map((id, index) => ({ id, url: urls[index] }));

/** Edits the parallel fields `photoIds` and `photos` (their URLs) of `form` as one list of `{ id, url }`. */
export function usePhotoList(form) {
  const ids = useController({ control: form.control, name: 'photoIds' });
  const urls = useController({ control: form.control, name: 'photos' });
  const pickPhoto = usePickPhoto();

  // Read at call time, because the list can change while an upload or a dialog is pending.
  const getCurrentPhotos = () => zipPhotos(form.getValues('photoIds'), form.getValues('photos'));
  const getOtherPhotos = ({ id }) => getCurrentPhotos().filter((photo) => photo.id !== id);

  function setPhotos(photos) {
    form.clearErrors('photoIds');
    urls.field.onChange(photos.map((photo) => photo.url));
    ids.field.onChange(photos.map((photo) => photo.id));
  }

  return {
    photos: zipPhotos(ids.field.value, urls.field.value),
    error: ids.fieldState.error?.message,

    async addPhoto() {
      try {
        const photo = await pickPhoto();
        if (photo) setPhotos([...getCurrentPhotos(), photo]);
      } catch (error) {
        form.setError('photoIds', { message: reasonFor(error) });
      }
    },

    movePhoto(photo, toIndex) {
      const others = getOtherPhotos(photo);
      setPhotos([...others.slice(0, toIndex), photo, ...others.slice(toIndex)]);
    },

    removePhoto: (photo) => setPhotos(getOtherPhotos(photo)),
  };
}
