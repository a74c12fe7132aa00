/** The privacy policy. The app shows it, and `npm run privacy` prints it as a page to host. */
export const PRIVACY = [
  {
    heading: 'In short',
    paragraphs: [
      'Tallyward has no accounts, no adverts and no server of its own. It never sends your games, your players’ names or a camera picture anywhere.',
      'Cards come from Scryfall, and the scanner’s text recogniser sends usage metrics to Google. Both connections are encrypted.',
    ],
  },
  {
    heading: 'Sent to Scryfall',
    paragraphs: [
      'What you type in Card search, as you type it. The text in the scanner’s frame, once it holds still or you tap it. Which cards, rulings and pictures you view, and the artwork on your panels.',
      'With each request, Scryfall sees your IP address and the app’s name and version. Its policy is at scryfall.com/docs/privacy.',
    ],
  },
  {
    heading: 'Sent to Google',
    paragraphs: [
      'The scanner reads text on your phone with Google’s ML Kit. Neither the pictures nor their text go to Google.',
      'For diagnostics and usage analytics, ML Kit sends Google your phone’s make, model, system version and machine-learning hardware; the app’s id and version; identifiers of this installation; the recogniser’s version and settings; the size of its input and output; and its events, timings and error codes.',
      'ML Kit may also ask Google for fixes and updated models. Google sees your IP address either way. Its policy is at policies.google.com/privacy.',
    ],
  },
  {
    heading: 'The camera',
    paragraphs: [
      'It runs only while Scan is on screen, and no picture is stored. You can refuse or withdraw its permission in your phone’s settings, and everything else still works.',
    ],
  },
  {
    heading: 'Kept on your phone',
    paragraphs: [
      'Games, players’ names, chosen artwork, settings, recent searches, and copies of cards and their pictures.',
      'An iPhone may include these in its own backups. Android leaves them out of its cloud backup, but may copy them when you move to a new phone.',
    ],
  },
  {
    heading: 'Deleting your data',
    paragraphs: [
      'Delete a past game in History. Clear cache, in Settings, removes searches and cards. Uninstalling removes everything from the phone. Scryfall and Google keep what they receive as their own policies say.',
    ],
  },
  {
    heading: 'Questions',
    paragraphs: [
      'Use the developer’s contact details on Tallyward’s page in the App Store or Google Play.',
    ],
  },
] as const;
