import { File, Paths, UploadType } from 'expo-file-system';
import { files } from './files';

const transfer = {
  url: 'https://forms.example.test/media',
  headers: { Authorization: 'Bearer token' },
};

async function keepFromCache(path) {
  const cached = new File(Paths.cache, 'picked.jpg');
  await cached.write('photo');
  await files.keep(cached.uri, path);
  return cached;
}

it('keeps a photo after the cache is cleared', async () => {
  const cached = await keepFromCache('dana/1.jpg');

  cached.delete();

  expect(await new File(files.uriOf('dana/1.jpg')).text()).toBe('photo');
});

it('finds files in wherever the app’s folder is now', () => {
  const moved = jest.spyOn(Paths, 'document', 'get').mockReturnValue('file:///moved/');

  expect(files.uriOf('dana/1.jpg')).toBe('file:///moved/dana/1.jpg');
  moved.mockRestore();
});

it('keeps a data address as its bytes', async () => {
  await files.keep(`data:image/png;base64,${btoa('ink')}`, 'dana/2.png');

  expect(await new File(files.uriOf('dana/2.png')).text()).toBe('ink');
});

it('uploads in the multipart field "file"', async () => {
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 200, body: '{}' });

  await files.upload('dana/1.jpg', transfer, { id: 'key' });

  expect(upload.mock.lastCall).toMatchObject([
    transfer.url,
    {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: { id: 'key' },
      headers: transfer.headers,
    },
  ]);
});

it('leaves no file after a broken download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    await destination.write('half');
    throw new Error('Connection lost');
  });

  await expect(files.download('dana/3', transfer)).rejects.toThrow('Connection lost');

  expect(files.exists('dana/3')).toBe(false);
});

it('downloads a picture that two screens ask for at once', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation((_url, to) => to.write('whole'));
  const download = () => files.download('dana/4', transfer);

  await Promise.all([download(), download()]);

  expect(await new File(files.uriOf('dana/4')).text()).toBe('whole');
});

it('removes only the one user’s folder', async () => {
  await keepFromCache('omar/1.jpg');
  await keepFromCache('sam/1.jpg');

  files.removeFolder('omar');

  expect(['omar/1.jpg', 'sam/1.jpg'].filter(files.exists)).toEqual(['sam/1.jpg']);
});
