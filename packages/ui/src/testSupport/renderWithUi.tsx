import { render } from '@testing-library/react-native';
import { createI18n } from '../i18n/createI18n';
import { UiProvider } from '../UiProvider';

export function renderWithUi(element, { i18n = createI18n('app', {}, 'en') } = {}) {
  return render(element, {
    wrapper: ({ children }) => <UiProvider i18n={i18n}>{children}</UiProvider>,
  });
}
