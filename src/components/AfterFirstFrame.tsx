import {startTransition, useEffect, useState} from 'react';
import type {ReactNode} from 'react';

interface AfterFirstFrameProps {
  children: ReactNode;
}

/** Holds back the lesser parts of a screen until its main part has been drawn. */
const AfterFirstFrame = ({children}: AfterFirstFrameProps) => {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setDrawn(true)),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return drawn ? children : null;
};

export default AfterFirstFrame;
