import {mdiAirplane, mdiBattery80, mdiSignalCellular3} from '@mdi/js';
import {format} from 'date-fns/format';
import {useSyncExternalStore, type CSSProperties} from 'react';
import type {PreviewControls} from './PreviewControls';

interface Props {
  controls: PreviewControls;
}

/** The shapes are masks, so that phone.css can contrast them with any screen. */
function buildMaskStyle(width: number, content: string): CSSProperties {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} 24">${content}</svg>`;
  return {
    aspectRatio: width / 24,
    maskImage: `url("data:image/svg+xml,${encodeURIComponent(svg)}")`,
  };
}

const SystemBars = ({controls: {state}}: Props) => {
  const {isOnline, clockOffsetMs} = useSyncExternalStore(
    state.subscribe,
    state.get,
  );
  const time = format(Date.now() + clockOffsetMs, 'HH:mm');
  const timeShape = `<text y="19" font-family="system-ui, sans-serif" font-size="19" font-weight="600">${time}</text>`;
  const iconShapes =
    `<path d="${isOnline ? mdiSignalCellular3 : mdiAirplane}"/>` +
    `<path transform="translate(26)" d="${mdiBattery80}"/>`;
  return (
    <>
      <div className="status-bar">
        <div className="contrasting" style={buildMaskStyle(70, timeShape)} />
        <div className="contrasting" style={buildMaskStyle(50, iconShapes)} />
      </div>
      <div className="home-indicator contrasting" />
    </>
  );
};

export default SystemBars;
