// Prints the app's privacy policy as a web page, for the stores' listings.
import {createElement} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';
import app from '../app.json';
import {PRIVACY} from '../src/wording/privacy';

const TITLE = `${app.displayName} privacy policy`;

const tag = (name: string, text: string): string =>
  renderToStaticMarkup(createElement(name, null, text));

const sections = PRIVACY.flatMap(({heading, paragraphs}) => [
  tag('h2', heading),
  ...paragraphs.map(paragraph => tag('p', paragraph)),
]);

console.log(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark light">
${tag('title', TITLE)}
<style>body {max-width: 40em; margin: auto; padding: 1em; font: 1rem/1.5 system-ui}</style>
${tag('h1', TITLE)}
${sections.join('\n')}
</html>`);
