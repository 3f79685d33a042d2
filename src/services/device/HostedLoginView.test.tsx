import { act, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createHostedLoginView } from './HostedLoginView';

jest.mock('react-native-webview', () => {
  const { View } = jest.requireActual('react-native');
  return { WebView: (props: object) => <View testID="web-view" {...props} /> };
});

const HostedLoginView = createHostedLoginView('https://api.plainstake.test');

function renderWebView(url = 'https://broker.test/login') {
  const callbacks = { onCallback: jest.fn(), onLoad: jest.fn(), onError: jest.fn() };
  render(<HostedLoginView url={url} callbackUrl="plainstake://broker-login" {...callbacks} />);
  return { ...callbacks, props: screen.getByTestId('web-view').props };
}

it.each([
  ['https://broker.test/verify', true],
  ['http://broker.test/verify', false],
  ['plainstake://alerts', false],
])('decides that loading %s is %s', (url, isAllowed) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it('does not load a first page over HTTP', () => {
  const { props, onError } = renderWebView('http://broker.test/login');

  expect(props.source.uri).toBe('about:blank');
  props.onLoad();
  expect(onError).toHaveBeenCalled();
});

it('passes the callback URL on without loading it', () => {
  const { props, onCallback } = renderWebView();
  const url = 'plainstake://broker-login?state=abc';

  expect(props.onShouldStartLoadWithRequest({ url })).toBe(false);
  expect(onCallback).toHaveBeenCalledWith(url);
});

it('does not report the callback URL as a page that failed to load', () => {
  const { props, onError } = renderWebView();

  props.onError({ nativeEvent: { url: 'plainstake://broker-login?state=abc' } });

  expect(onError).not.toHaveBeenCalled();
});

it('reports a page that failed to load', () => {
  const { props, onError } = renderWebView();

  props.onError({ nativeEvent: { url: 'https://broker.test/verify' } });

  expect(onError).toHaveBeenCalled();
});

it('handles the back button only after the first page', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { props } = renderWebView();
  expect(addEventListener).not.toHaveBeenCalled();

  act(() => props.onNavigationStateChange({ canGoBack: true }));

  expect(addEventListener).toHaveBeenCalledWith('hardwareBackPress', expect.any(Function));
});
