import {useEffect, useState} from 'react';
import logoUrl from '../../../assets/logo.svg';
import type {PreviewControls} from '../phone/PreviewControls';
import AccountsCard from './AccountsCard';
import DisplayCard, {DEFAULT_DISPLAY, getFrameStyle} from './DisplayCard';
import DriveCard from './DriveCard';
import PermissionsCard from './PermissionsCard';
import PhoneCard from './PhoneCard';

/** Defined in vite.config.mts. */
declare const SERVER_URL: string;

const PreviewPage = () => {
  const [display, setDisplay] = useState(DEFAULT_DISPLAY);
  const [controls, setControls] = useState<PreviewControls>();

  useEffect(() => {
    const handleReady = (event: Event) =>
      setControls((event as CustomEvent<PreviewControls>).detail);
    window.addEventListener('previewready', handleReady);
    return () => window.removeEventListener('previewready', handleReady);
  }, []);

  return (
    <main>
      <iframe title="Phone" src="./phone.html" style={getFrameStyle(display)} />
      <aside>
        <header>
          <img src={logoUrl} alt="" />
          <div>
            <h1>Vegmeter preview</h1>
            <p>The app's own code on a simulated phone</p>
          </div>
          <a href={`${SERVER_URL}/portal/`} target="_blank">
            Open the portal
          </a>
        </header>
        {controls && (
          <div className="cards">
            <DriveCard controls={controls} />
            <PhoneCard controls={controls} />
            <PermissionsCard controls={controls} />
            <DisplayCard
              controls={controls}
              display={display}
              onChange={setDisplay}
            />
            <AccountsCard controls={controls} />
          </div>
        )}
      </aside>
    </main>
  );
};

export default PreviewPage;
