export const alerts = {
  channels: {
    reminder: 'Reminders',
    digest: 'Daily digest',
    news: 'Notes and briefings',
    urgent: 'Incidents and medicine',
  },

  inHousehold: (text: string, household: string): string => `${text} · ${household}`,
  digest: {
    title: (count: number): string => `${count} ${count === 1 ? 'thing' : 'things'} for today`,
    line: (title: string, when: string): string => `${title} · ${when}`,
    more: (count: number): string => `and ${count} more`,
  },
  notes: {
    title: (count: number, item: string): string =>
      count === 1 ? `New note on ${item}` : `${count} new notes on ${item}`,
    mention: (author: string, item: string): string => `${author} mentioned you on ${item}`,
    line: (author: string, text: string): string => `${author}: ${text}`,
  },
  incident: (author: string, item: string): string => `${author} logged an incident on ${item}`,
  briefingChanged: (item: string): string => `The briefing for ${item} changed`,
  doubleDose: {
    title: (item: string): string => `Check the medicine on ${item}`,
    body: (step: string, ticks: string): string => `“${step}” was ticked more than once: ${ticks}.`,
    tick: (name: string, time: string): string => `${name} at ${time}`,
  },
  open: 'Open',

  device: {
    ask: 'Get reminders on this device',
    turnOn: 'Turn on',
    on: 'Reminders are on for this device',
    onPhone: 'They arrive even when Porchnote is closed.',
    onAndroid: 'Android may bring them late unless Porchnote is allowed to set alarms.',
    alarms: 'Alarm settings',
    onBrowser: 'They show while Porchnote is open here.',
    off: 'Reminders are off on this device',
    offBrowser: 'Allow notifications in this site’s settings, beside the address bar.',
    offUnsupported: 'This browser can’t show them. They can come by e-mail instead.',
  },

  settings: {
    times: 'Times',
    zone: (zone: string): string => `These follow the household’s clock (${zone}).`,
    digest: 'Daily digest',
    digestHint: 'What’s open for you that day',
    digestTime: 'Digest time',
    digestHeld: (time: string): string => `That is in your quiet hours, so it comes at ${time}.`,
    quiet: 'Quiet hours',
    quietHint: 'Reminders and notes wait. Incidents and medicine warnings don’t.',
    quietStart: 'From',
    quietEnd: 'Until',
    needsTime: 'Choose a time.',
    sameTimes: 'Choose an end that differs from the start.',
    email: 'E-mail',
    sentTo: (address: string): string => `Sent to ${address}.`,
    reminderEmails: 'Missed reminders',
    reminderEmailsHint: 'When no device could show one',
    mentionEmails: 'Mentions and briefings',
    mentionEmailsHint: 'When a mention or a changed briefing is still unread after 10 minutes',
  },
};
