import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';
import { SignaturePad } from './SignaturePad';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

/** The real library, with the page inside its web view played by the test. */
async function padThatAnswers(data) {
  const ref = createRef();
  const onRead = jest.fn();
  await render(<SignaturePad ref={ref} onRead={onRead} />);

  const page = WebView.mock.lastCall[0];
  page.ref.current = { injectJavaScript: () => page.onMessage({ nativeEvent: { data } }) };
  ref.current.read();

  return onRead;
}

it('gives the drawing as a PNG', async () => {
  const ink = 'data:image/png;base64,AAAA';

  expect((await padThatAnswers(ink)).mock.calls).toEqual([[ink]]);
});

it('gives null when nothing is drawn', async () => {
  expect((await padThatAnswers('EMPTY')).mock.calls).toEqual([[null]]);
});
