import { LIMITS, MESSAGES, MINUTE_MS, REFUSALS, SECOND_MS } from '#contract';
import { operatorContact, renderPage } from './layout.js';

export const supportPage = (config) =>
  renderPage({
    title: 'Support',
    lead: `Switching off in the app does not isolate a circuit. Unplug an appliance before you
      work on it.`,
    sections: {
      Contact: { 'The operator of this server': operatorContact(config) },
      'What the app is telling you': {
        Offline: `The server has not heard from the cable for ${LIMITS.onlineWithinMs / MINUTE_MS}
          minutes, so it cannot be switched from the app. Check its power and its Wi-Fi.`,
        'Timed out': `The cable did not answer within ${LIMITS.commandTimeoutMs / SECOND_MS}
          seconds. It may have switched. The toggle shows what it last reported.`,
        [MESSAGES.restorePending]: `A cut-off has run out, but the cable has not reported that
          power is back on. The app shows On as soon as it does.`,
        [MESSAGES.inaccurate]: `Recent readings were implausible or did not agree with each other.
          The cable may need calibrating.`,
        [REFUSALS.code_not_valid.message]: `Check the ${LIMITS.pairingCodeLength} characters on the
          label. If the cable had another owner, they or the operator must release it first.`,
      },
      'Your account': {
        'No reset code arrived': config.smtpUrl
          ? `Look in your spam folder. Only the newest code works, for
            ${LIMITS.resetCodeLifeMs / MINUTE_MS} minutes, and only a few are sent in a day.`
          : 'This server sends no mail. Request a code, then ask the operator for it straight away.',
        'Your data': 'The <a href="privacy">privacy page</a> says what is stored and for how long.',
      },
    },
  });
