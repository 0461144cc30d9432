import { captureRef } from 'react-native-view-shot';
import { captureView } from './capture-view';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it('asks for a JPEG in a form that the file store can keep', async () => {
  const view = { nodeType: 1 };

  await captureView(view);

  expect(captureRef).toHaveBeenCalledWith(
    view,
    expect.objectContaining({ format: 'jpg', result: 'data-uri' }),
  );
});
