import NativeFormData from 'react-native/Libraries/Network/FormData';
import { uploadPart } from '../uploadPart';

test("React Native's FormData sends the part as a JPEG file", async () => {
  const form = new NativeFormData();
  form.append('file', await uploadPart('file:///cache/a.jpg'));

  expect(form.getParts()).toMatchObject([
    {
      uri: 'file:///cache/a.jpg',
      headers: { 'content-disposition': 'form-data; name="file"; filename="photo.jpg"', 'content-type': 'image/jpeg' },
    },
  ]);
});
