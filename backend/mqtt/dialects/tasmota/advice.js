export const ADVICE = Object.freeze({
  topic:
    'This plug publishes outside its own topics. Set Topic to its cable id, and run: ' +
    'Backlog FullTopic %prefix%/%topic%/; Prefix1 cmnd; Prefix2 stat; Prefix3 tele',
  stateText:
    'This plug uses its own words for on and off. Run: Backlog StateText1 OFF; StateText2 ON',
  buttonTopic:
    'This plug sends its button to the broker, which passes nothing on, so the button may not ' +
    'switch the relay. Run: Backlog ButtonTopic 0; SwitchTopic 0',
  powerLock: 'The relay of this plug is locked. To switch it from the app, run: PowerLock1 0',
  limit: 'This plug has reached its MaxPower or MaxEnergy setting, and switches itself off.',
  upgrade: 'This firmware has no TimedPower. For timed cut-offs, upgrade to Tasmota 13.4 or later.',
});
