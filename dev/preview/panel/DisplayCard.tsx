import {mdiThemeLightDark} from '@mdi/js';
import type {CSSProperties} from 'react';
import {LARGE_PHONE, rotateSize, SMALL_PHONE} from '../phoneSizes';
import Card from './Card';
import SegmentedControl from './SegmentedControl';
import {useControlState, type ControlsProps} from './useControlState';

export const DEFAULT_DISPLAY = {
  isSmall: false,
  isLandscape: false,
  isDark: false,
};

type Display = typeof DEFAULT_DISPLAY;

interface Props extends ControlsProps {
  display: Display;
  onChange(display: Display): void;
}

/** An iframe's `color-scheme` sets `prefers-color-scheme` inside it. */
export function getFrameStyle(display: Display): CSSProperties {
  const size = display.isSmall ? SMALL_PHONE : LARGE_PHONE;
  return {
    ...(display.isLandscape ? rotateSize(size) : size),
    colorScheme: display.isDark ? 'dark' : 'light',
  };
}

const DisplayCard = ({controls, display, onChange}: Props) => {
  const state = useControlState(controls);
  return (
    <Card title="Display" iconPath={mdiThemeLightDark}>
      <SegmentedControl
        label="Size"
        options={{'390 × 844': false, '360 × 640': true}}
        value={display.isSmall}
        onChange={isSmall => onChange({...display, isSmall})}
      />
      <SegmentedControl
        label="Orientation"
        options={{Portrait: false, Landscape: true}}
        value={display.isLandscape}
        onChange={isLandscape => onChange({...display, isLandscape})}
      />
      <SegmentedControl
        label="Theme"
        options={{Light: false, Dark: true}}
        value={display.isDark}
        onChange={isDark => onChange({...display, isDark})}
      />
      <SegmentedControl
        label="Language"
        options={{English: 'en', Bokmål: 'nb'}}
        value={state.languageCode}
        onChange={languageCode => controls.setState({languageCode})}
      />
    </Card>
  );
};

export default DisplayCard;
