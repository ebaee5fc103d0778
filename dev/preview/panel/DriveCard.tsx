import {mdiSteering} from '@mdi/js';
import {formatCoordinate} from '../../../models/geometry';
import ActionForm from './ActionForm';
import Card from './Card';
import SegmentedControl from './SegmentedControl';
import Slider from './Slider';
import {useControlState, type ControlsProps} from './useControlState';

const DriveCard = ({controls}: ControlsProps) => {
  const state = useControlState(controls);
  const {isDriving, position} = state;
  return (
    <Card title="Vehicle" iconPath={mdiSteering}>
      <p>
        {position
          ? formatCoordinate(position)
          : 'Download road data in the app to get a position.'}
        {controls.vehicle.isInTunnel() && ' · in a tunnel, without GPS'}
      </p>
      <div className="row buttons">
        <button
          className="primary"
          disabled={!position}
          onClick={() => controls.setState({isDriving: !isDriving})}>
          {isDriving ? 'Stop driving' : 'Drive along the road'}
        </button>
        <button
          disabled={!position}
          onClick={() => controls.fastForwardDrive(300)}>
          Skip 5 minutes
        </button>
      </div>
      <Slider
        label="Speed"
        unit="km/h"
        min={1}
        max={110}
        value={state.speedKmh}
        onChange={speedKmh => controls.setState({speedKmh})}
      />
      <Slider
        label="Off the road"
        unit="m"
        min={0}
        max={200}
        value={state.offRoadM}
        onChange={offRoadM => controls.setState({offRoadM})}
      />
      <Slider
        label="Accuracy"
        unit="m"
        min={1}
        max={100}
        value={state.accuracyM}
        onChange={accuracyM => controls.setState({accuracyM})}
      />
      <SegmentedControl
        label="GPS"
        options={{On: 'on', 'No signal': 'lost', Off: 'off'}}
        value={state.gps}
        onChange={gps => controls.setState({gps})}
      />
      <ActionForm
        buttonText="Move there"
        onSubmit={text => controls.moveToReference(text)}>
        <input
          name="value"
          aria-label="Road reference"
          placeholder="Road reference"
          required
        />
      </ActionForm>
    </Card>
  );
};

export default DriveCard;
