import './dateWheels.css';

import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { set } from 'date-fns/set';
import { range } from 'es-toolkit/math';
import { type ReactElement, useLayoutEffect, useRef } from 'react';

import type { DatePickerProps } from '@/lib/services/system';
import { parseCalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

const FIRST_YEAR = 1950;
const ROW_HEIGHT = 36;

export function DateWheels({
  value,
  maximumDate,
  textColor,
  onChange,
}: DatePickerProps): ReactElement {
  const date = parseCalendarDate(value);

  function changeDate(components: Parameters<typeof set>[1]): void {
    const nextDate = toCalendarDate(set(date, components));
    onChange(nextDate > maximumDate ? maximumDate : nextDate);
  }

  return (
    <div className="date-wheels" style={{ color: textColor }}>
      <Wheel
        label="Month"
        options={range(12)}
        selectedOption={date.getMonth()}
        formatOption={(month) => format(new Date(FIRST_YEAR, month), 'MMMM')}
        onSelect={(month) => changeDate({ month })}
      />
      <Wheel
        label="Day"
        options={range(1, getDaysInMonth(date) + 1)}
        selectedOption={date.getDate()}
        onSelect={(day) => changeDate({ date: day })}
      />
      <Wheel
        label="Year"
        options={range(FIRST_YEAR, parseCalendarDate(maximumDate).getFullYear() + 1)}
        selectedOption={date.getFullYear()}
        onSelect={(year) => changeDate({ year })}
      />
    </div>
  );
}

interface WheelProps {
  label: string;
  options: number[];
  selectedOption: number;
  formatOption?: (option: number) => string;
  onSelect: (option: number) => void;
}

function Wheel({
  label,
  options,
  selectedOption,
  formatOption = String,
  onSelect,
}: WheelProps): ReactElement {
  const wheelRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    wheelRef.current?.scrollTo({ top: options.indexOf(selectedOption) * ROW_HEIGHT });
  });

  function selectCenteredOption(scrollTop: number): void {
    const option = options[Math.round(scrollTop / ROW_HEIGHT)];
    if (option !== selectedOption) onSelect(option);
  }

  return (
    <div
      ref={wheelRef}
      role="listbox"
      aria-label={label}
      onScrollEnd={(event) => selectCenteredOption(event.currentTarget.scrollTop)}
    >
      {options.map((option) => (
        <div
          key={option}
          role="option"
          aria-selected={option === selectedOption}
          style={{ height: ROW_HEIGHT }}
          onClick={() => onSelect(option)}
        >
          {formatOption(option)}
        </div>
      ))}
    </div>
  );
}
