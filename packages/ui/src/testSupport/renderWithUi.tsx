import { render } from '@testing-library/react-native';
import { createI18n } from '../i18n/createI18n';
import { UiProvider } from '../UiProvider';

export function createUiWrapper(i18n = createI18n('app', {}, 'en')) {
  return ({ children }) => <UiProvider i18n={i18n}>{children}</UiProvider>;
}

export function renderWithUi(element, { i18n } = {}) {
  return render(element, { wrapper: createUiWrapper(i18n) });
}
