/** React Native provides this, but its types leave it out. */
declare const performance: {now(): number};
