import { use } from 'react';
import type { DateTimePickerProps } from '@/services/platform/PlatformServices';
import { ColorSchemeContext, useColors } from '@/theme/useColors';

export function BrowserDateTimePicker({ mode, label, value, onChange }: DateTimePickerProps) {
  const colorScheme = use(ColorSchemeContext);
  const color = useColors().text;
  return (
    <>
      <style>{'.picker::-webkit-calendar-picker-indicator { display: none }'}</style>
      <input
        className="picker"
        type={mode}
        aria-label={label}
        value={value}
        onChange={(event) => event.target.value && onChange(event.target.value)}
        style={{
          flex: 1,
          minWidth: 0,
          height: 44,
          border: 0,
          outline: 0,
          background: 'none',
          font: '16px Roboto, system-ui',
          color,
          colorScheme,
        }}
      />
    </>
  );
}
