import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { TEST_LOGIN } from '../../testLogin';
import type { PanelView } from '../panelServer';
import { OutletCard } from './OutletCard';
import { callPanel } from './panelApi';
import { PhoneCard } from './PhoneCard';

function PanelPage(): ReactNode {
  const [view, setView] = useState<PanelView>();
  const frameRef = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const events = new EventSource('/events');
    events.onmessage = ({ data }) => setView(JSON.parse(data));
    return () => events.close();
  }, []);
  if (!view) return null;
  const appUrl = view.appUrl && `${view.appUrl}/?panel=${location.port}`;

  async function restartApp(panelPath: string, start: 'furnished' | 'empty'): Promise<void> {
    const frame = frameRef.current;
    if (!frame) return;
    // The running app would otherwise upload its home again after the reset.
    frame.src = 'about:blank';
    await callPanel('POST', panelPath);
    frame.src = `${appUrl}&start=${start}`;
  }

  return (
    <main>
      {appUrl && (
        <iframe
          ref={frameRef}
          className="phone"
          title="Sconce"
          src={appUrl}
          allow="camera; clipboard-write; autoplay; screen-wake-lock"
        />
      )}
      <div className="controls">
        <header className="row">
          <h1>Simulated outlets</h1>
          {appUrl && (
            <button className="primary" onClick={() => restartApp('/sample', 'furnished')}>
              Load sample home
            </button>
          )}
          {appUrl && <button onClick={() => restartApp('/reset', 'empty')}>Start over</button>}
        </header>
        {appUrl && (
          <>
            <p className="muted">
              Test login: <code>{TEST_LOGIN.email}</code> / <code>{TEST_LOGIN.password}</code>. For
              a second phone, open <a href={`${appUrl}&phone=second`}>this link</a> in a private
              window.
            </p>
            <PhoneCard view={view} />
          </>
        )}
        {view.mails.slice(-1).map(({ to, subject, text }) => (
          <section key={text} className="card">
            <h2>
              Mail to {to}: {subject}
            </h2>
            <pre>{text}</pre>
          </section>
        ))}
        <div className="outlets">
          {view.outlets.map((outlet) => (
            <OutletCard key={outlet.serial} outlet={outlet} />
          ))}
        </div>
      </div>
    </main>
  );
}

createRoot(document.body.appendChild(document.createElement('div'))).render(<PanelPage />);
