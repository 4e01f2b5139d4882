import { screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  createDeferredReply,
  createErrorReply,
  press,
  renderApp,
  TOKEN,
} from '../../../../dev/testing';

const UPLOAD_ROUTE = 'PUT /v1/account/photo';
const OLD_PHOTO_URL = '/v1/photos/old.jpg';
const NEW_PHOTO_URL = '/v1/photos/new.jpg';
const FIVE_MEGABYTES = 5 * 1024 * 1024;

const queryPhotos = () => screen.queryAllByTestId('avatar-photo', { includeHiddenElements: true });
const getPhotoPaths = () => queryPhotos().map(({ props }) => new URL(props.source[0].uri).pathname);
const createPickedPhoto = (byteCount) => ({
  uri: 'file:///photo.png',
  width: 800,
  height: 600,
  byteCount,
});

async function renderProfile(routes) {
  const account = createAccount({ photoUrl: OLD_PHOTO_URL });
  const app = await renderApp({
    route: ['Profile'],
    routes: { 'GET /v1/account': account, ...routes },
  });
  await waitFor(() => expect(getPhotoPaths()).toContain(OLD_PHOTO_URL));
  return { ...app, photoLibrary: app.device.photoLibrary };
}

async function choosePhoto() {
  await press('Change photo');
  await press(/^Choose from library/);
}

test('uploads the photo resized to 512 px as the multipart field "photo"', async () => {
  const { photoLibrary, server } = await renderProfile();
  await choosePhoto();

  await screen.findByText('Photo updated.');
  expect(photoLibrary.resizePhoto).toHaveBeenCalledWith(expect.anything(), 512);
  const [{ body, headers }] = server.getRequests(UPLOAD_ROUTE);
  expect(headers['content-type']).toMatch(/^multipart\/form-data/);
  expect(body).toMatch(/name="photo"\s+resized-jpeg/);
});

test('shows the new photo on Profile and on Chain overview at once', async () => {
  await renderProfile();
  await choosePhoto();

  await waitFor(() => expect(getPhotoPaths()).toEqual([NEW_PHOTO_URL, NEW_PHOTO_URL]));
});

test('requests the photo with the session token', async () => {
  await renderProfile();

  expect(queryPhotos()[0].props.source[0].headers).toEqual({ Authorization: `Bearer ${TOKEN}` });
});

test('keeps the new photo after a restart without a network', async () => {
  const { device } = await renderProfile();
  await choosePhoto();
  await screen.findByText('Photo updated.');
  screen.unmount();
  device.network.set(false);
  await renderApp({ device, isSignedIn: false });

  expect(getPhotoPaths()).toEqual([NEW_PHOTO_URL]);
});

test('shows progress during the upload', async () => {
  await renderProfile({ [UPLOAD_ROUTE]: createDeferredReply() });
  await choosePhoto();

  expect(await screen.findByRole('progressbar', { name: 'Uploading photo' })).toBeOnTheScreen();
});

test('works with limited photo access', async () => {
  const { photoLibrary } = await renderProfile();
  photoLibrary.requestPermission.mockResolvedValue('limited');
  await choosePhoto();

  expect(await screen.findByText('Photo updated.')).toBeOnTheScreen();
});

test.each(['denied', 'blocked'])(
  'explains a %s permission and offers Settings',
  async (permission) => {
    const { device, photoLibrary } = await renderProfile();
    photoLibrary.requestPermission.mockResolvedValue(permission);
    await choosePhoto();

    expect(await screen.findByText(/so that you can choose a profile photo/)).toBeOnTheScreen();
    await press('Open Settings');
    expect(device.openSettings).toHaveBeenCalled();
    expect(photoLibrary.pickPhoto).not.toHaveBeenCalled();
  },
);

test('works after permission is granted in Settings', async () => {
  const { photoLibrary } = await renderProfile();
  photoLibrary.requestPermission.mockResolvedValueOnce('blocked');
  await choosePhoto();
  await press('Open Settings');
  await choosePhoto();

  expect(await screen.findByText('Photo updated.')).toBeOnTheScreen();
});

test('changes nothing when the picker is cancelled', async () => {
  const { photoLibrary, server } = await renderProfile();
  photoLibrary.pickPhoto.mockResolvedValue(null);
  await choosePhoto();

  await waitFor(() => expect(photoLibrary.pickPhoto).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Change photo', disabled: false });
  expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(0);
});

test.each([
  [FIVE_MEGABYTES, 'Photo updated.'],
  [FIVE_MEGABYTES + 1, 'Choose a photo of 5 MB or less.'],
])('answers a photo of %d bytes with "%s"', async (byteCount, expectedText) => {
  const { photoLibrary } = await renderProfile();
  photoLibrary.pickPhoto.mockResolvedValue(createPickedPhoto(byteCount));
  await choosePhoto();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('explains a photo that cannot be decoded', async () => {
  const { photoLibrary } = await renderProfile();
  photoLibrary.resizePhoto.mockRejectedValue(new Error('Could not decode the image'));
  await choosePhoto();

  expect(await screen.findByText("That photo can't be read")).toBeOnTheScreen();
});

test('keeps the old photo when the upload fails', async () => {
  await renderProfile({ [UPLOAD_ROUTE]: createErrorReply(500, 'internal_error') });
  await choosePhoto();

  await screen.findByText('The server had a problem');
  expect(getPhotoPaths()).toEqual([OLD_PHOTO_URL, OLD_PHOTO_URL]);
});

test('retries a failed upload without picking again', async () => {
  const { photoLibrary, server } = await renderProfile({
    [UPLOAD_ROUTE]: createErrorReply(500, 'internal_error'),
  });
  await choosePhoto();
  await screen.findByText('The server had a problem');
  server.setRoutes({ [UPLOAD_ROUTE]: createAccount({ photoUrl: NEW_PHOTO_URL }) });
  await press('Try again');

  await screen.findByText('Photo updated.');
  expect(photoLibrary.pickPhoto).toHaveBeenCalledTimes(1);
});

test('removes the photo after asking', async () => {
  await renderProfile();
  await press('Change photo');
  await press('Remove photo');
  await press('Remove');

  await waitFor(() => expect(getPhotoPaths()).toEqual([]));
});
