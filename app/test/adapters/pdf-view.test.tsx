import { fireEvent, render, screen } from '@testing-library/react-native';

import { PdfView } from '../../adapters/phone/pdf-view';

jest.mock('react-native-pdf', () => 'NativePdf');

const setPage = jest.fn();
const getNativeView = () => screen.UNSAFE_getByType('NativePdf');

function buildView(props = {}) {
  return <PdfView uri="file:///a.pdf" page={1} zoom={1} onPageChange={jest.fn()} {...props} />;
}

function renderView(props = {}) {
  render(buildView(props), { createNodeMock: () => ({ setPage }) });
}

test('a page is turned by command, which does not reload the file', () => {
  renderView();

  screen.rerender(buildView({ page: 2 }));

  expect(setPage.mock.calls).toEqual([[2]]);
  expect(getNativeView()).toHaveProp('page', 1);
});

test('a swipe is not sent back to the native view', () => {
  renderView();

  fireEvent(getNativeView(), 'pageChanged', 2);
  screen.rerender(buildView({ page: 2 }));

  expect(setPage).not.toHaveBeenCalled();
});

test('zooming stays on the current page', () => {
  renderView();
  screen.rerender(buildView({ page: 2 }));

  screen.rerender(buildView({ page: 2, zoom: 1.5 }));

  expect(getNativeView().props).toMatchObject({ page: 2, scale: 1.5 });
});

test.each([
  ['Password required or incorrect password.', 'password'],
  ['Load pdf failed. path=/a.pdf', 'damaged'],
])('the error "%s" is reported as %s', (message, expected) => {
  const onError = jest.fn();
  renderView({ onError });

  fireEvent(getNativeView(), 'error', new Error(message));

  expect(onError).toHaveBeenCalledWith(expected);
});
