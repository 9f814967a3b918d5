import { type ReactElement, type ReactNode, useId, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { Services } from '@/lib/services/types';

export interface ControlsProps {
  services: Services;
  closePanel: () => void;
}

interface ControlGroupProps {
  title: string;
  children: ReactNode;
}

export function ControlGroup({ title, children }: ControlGroupProps): ReactElement {
  return (
    <section className="control-group">
      <h3>{title}</h3>
      <div>{children}</div>
    </section>
  );
}

interface SwitchProps<State> {
  label: string;
  switches: StoreApi<State>;
  field: keyof State;
}

export function ToggleControl<State>({ label, switches, field }: SwitchProps<State>): ReactElement {
  const isChecked = useStore(switches, (state) => Boolean(state[field]));

  return (
    <label className="control">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => switches.setState((state) => ({ ...state, [field]: !isChecked }))}
      />
    </label>
  );
}

interface OptionControlProps<State> extends SwitchProps<State> {
  options: readonly string[];
}

export function OptionControl<State>({
  label,
  switches,
  field,
  options,
}: OptionControlProps<State>): ReactElement {
  const selectId = useId();
  const selectedOption = useStore(switches, (state) => String(state[field]));

  return (
    <div className="control">
      <label htmlFor={selectId}>{label}</label>
      <select
        id={selectId}
        value={selectedOption}
        onChange={({ target }) =>
          switches.setState((state) => ({ ...state, [field]: target.value }))
        }
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </div>
  );
}

interface ActionControlProps {
  label: string;
  onRun: () => unknown;
}

export function ActionControl({ label, onRun }: ActionControlProps): ReactElement {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  async function runAction(): Promise<void> {
    setIsRunning(true);
    setErrorMessage('');
    try {
      await onRun();
    } catch (error) {
      setErrorMessage(String(error));
    }
    setIsRunning(false);
  }

  return (
    <>
      <button className="control" disabled={isRunning} onClick={runAction}>
        {label}
      </button>
      {errorMessage && <p className="control-error">{errorMessage}</p>}
    </>
  );
}
