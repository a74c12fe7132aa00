import {execFileSync} from 'node:child_process';
import {screen} from '@testing-library/react-native';
import {activate, renderApp} from '../support/renderApp';

test('Settings shows, offline, the very text of the page to host', async () => {
  const page = execFileSync('npm', ['run', '-s', 'privacy'], {
    encoding: 'utf8',
  });
  expect(page).toMatch(/^<!doctype html>.*<p>[^<]*Scryfall.*<p>[^<]*ML Kit/s);
  await renderApp({isOnline: async () => false});
  await activate('home-settings', 'settings-privacy');
  expect(screen.getAllByText(/./).map(({props}) => props.children)).toEqual(
    [...page.matchAll(/<(?:h2|p)>([^<]*)/g)].map(match => match[1]),
  );
});
