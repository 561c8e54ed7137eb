import type { Login } from '../accounts/account.types';
import type { ScopeName } from '../oauth/scopes';
import { renderChoice, renderFieldset, renderPage } from './layout';

const SCOPE_TITLES: Record<ScopeName, string> = {
  sleep: 'Sleep',
  activity: 'Activity and fitness',
  measurements: 'Health measurements',
  settings: 'Devices and settings',
};

export function renderSignInPage(logins: Login[], scopes: ScopeName[]): string {
  const loginRows = logins.map(({ id, title, description }, index) =>
    renderChoice({
      type: 'radio',
      name: 'login',
      value: id,
      title,
      description,
      isChecked: index === 0,
    }),
  );
  const scopeRows = scopes.map((scope) =>
    renderChoice({
      type: 'checkbox',
      name: 'scope',
      value: scope,
      title: SCOPE_TITLES[scope],
      isChecked: true,
    }),
  );
  return renderPage(
    'Sign in',
    'Local stand-in for the health service',
    `<form method="post">
      ${renderFieldset('Test login', loginRows)}
      ${renderFieldset('Dawnline may read', scopeRows)}
      <footer>
        <button name="action" value="allow">Allow</button>
        <button name="action" value="cancel">Cancel</button>
      </footer>
    </form>`,
  );
}
