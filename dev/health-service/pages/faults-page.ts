import { isServiceDataType, SERVICE_DATA_TYPES } from '../api/data-types';
import { FAULT_TITLES, type Fault, type FaultKind } from '../faults/fault-set';
import { renderChoice, renderFieldset, renderPage } from './layout';

const FAULT_KINDS = Object.keys(FAULT_TITLES) as FaultKind[];
const RETRY_AFTER_SECONDS = [30, 120, 600];

function renderSelect(label: string, name: keyof Fault, values: unknown[], fault?: Fault): string {
  const options = values.map(
    (value) => `<option${value === fault?.[name] ? ' selected' : ''}>${value}</option>`,
  );
  return `<label>${label} <select name="${name}">${options.join('')}</select></label>`;
}

export function renderFaultsPage(activeFaults: Fault[]): string {
  const faultRows = FAULT_KINDS.map((kind) =>
    renderChoice({
      type: 'checkbox',
      name: 'kind',
      value: kind,
      title: FAULT_TITLES[kind],
      isChecked: activeFaults.some((fault) => fault.kind === kind),
    }),
  );
  const [firstFault] = activeFaults;
  const optionRows = [
    renderSelect('Data type', 'dataType', ['all', ...Object.keys(SERVICE_DATA_TYPES)], firstFault),
    renderSelect(
      'Retry-After (s)',
      'retryAfterSeconds',
      ['none', ...RETRY_AFTER_SECONDS],
      firstFault,
    ),
  ];
  return renderPage(
    'Faults',
    `${activeFaults.length} switched on. Apply, then refresh in the app.`,
    `<form method="post">
      ${renderFieldset('Options', optionRows)}
      ${renderFieldset('Switches', faultRows)}
      <footer>
        <button name="action" value="apply">Apply</button>
        <button name="action" value="clear">Clear all</button>
      </footer>
    </form>`,
  );
}

export function parseFaultsForm(body: string): Fault[] {
  const form = new URLSearchParams(body);
  if (form.get('action') === 'clear') return [];
  const dataType = form.get('dataType') ?? '';
  return FAULT_KINDS.filter((kind) => form.has('kind', kind)).map((kind) => ({
    kind,
    dataType: isServiceDataType(dataType) ? dataType : undefined,
    retryAfterSeconds: Number(form.get('retryAfterSeconds')) || undefined,
  }));
}
