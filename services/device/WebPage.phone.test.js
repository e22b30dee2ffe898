import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebPage } from './WebPage.js';

const injectJavaScript = jest.fn();

beforeEach(() => {
  injectJavaScript.mockClear();
  render(<WebPage url="http://news.example/1" />, { createNodeMock: () => ({ injectJavaScript }) });
});

test('an http article is tried over https', () => {
  expect(screen.root.props.source).toEqual({ uri: 'https://news.example/1' });
});

test.each([
  ['https://news.example/2', true],
  ['intent://scan#Intent;end', false],
  ['javascript:alert(1)', false],
  ['file:///notes.txt', false],
  ['sabacho://settings', false],
])('a link to %s opens: %s, in this window or a new one', (url, opens) => {
  expect(screen.root.props.onShouldStartLoadWithRequest({ url })).toBe(opens);
  fireEvent(screen.root, 'openWindow', { nativeEvent: { targetUrl: url } });
  expect(injectJavaScript.mock.calls).toEqual(opens ? [[`location.assign("${url}");`]] : []);
});
