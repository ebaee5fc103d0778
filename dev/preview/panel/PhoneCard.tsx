import {mdiCellphone} from '@mdi/js';
import {format} from 'date-fns/format';
import {useEffect, useState} from 'react';
import {DAY_MS} from '../../../utils/time';
import type {SystemEvent} from '../../standIns/FakeSystem';
import Card from './Card';
import SegmentedControl from './SegmentedControl';
import {useControlState, type ControlsProps} from './useControlState';

const EVENT_LABELS = {copy: 'Copied', share: 'Shared', openUrl: 'Opened'};

const PhoneCard = ({controls}: ControlsProps) => {
  const state = useControlState(controls);
  const [lastEvent, setLastEvent] = useState<SystemEvent>();
  useEffect(
    () => controls.phone.system.events.subscribe(setLastEvent),
    [controls],
  );
  const shiftClock = (durationMs: number) =>
    controls.setState({clockOffsetMs: state.clockOffsetMs + durationMs});

  return (
    <Card title="Phone" iconPath={mdiCellphone}>
      <SegmentedControl
        label="Network"
        options={{Online: true, Offline: false}}
        value={state.isOnline}
        onChange={isOnline => controls.setState({isOnline})}
      />
      <SegmentedControl
        label="App"
        options={{Foreground: true, Background: false}}
        value={state.isForeground}
        onChange={isForeground => controls.setState({isForeground})}
      />
      <SegmentedControl
        label="Storage"
        options={{Available: false, Full: true}}
        value={state.isDiskFull}
        onChange={isDiskFull => controls.setState({isDiskFull})}
      />
      <div className="row buttons" role="group" aria-label="Clock">
        <span>{format(Date.now() + state.clockOffsetMs, 'd MMM, HH:mm')}</span>
        <button onClick={() => shiftClock(-DAY_MS)}>−1 day</button>
        <button onClick={() => shiftClock(-state.clockOffsetMs)}>Now</button>
        <button onClick={() => shiftClock(DAY_MS)}>+1 day</button>
      </div>
      <div className="row buttons">
        <button onClick={() => controls.restartApp()}>Restart the app</button>
        <button onClick={() => controls.reinstallApp()}>
          Erase and reinstall
        </button>
      </div>
      {lastEvent && (
        <p role="status">
          {EVENT_LABELS[lastEvent.type]}: {lastEvent.text}
        </p>
      )}
    </Card>
  );
};

export default PhoneCard;
