export const ADVICE = Object.freeze({
  topic: 'This Shelly publishes outside its own topics. Set its MQTT topic_prefix to its cable id.',
  password:
    'This Shelly asks for its device password over MQTT. Turn off its authentication ' +
    '(Shelly.SetAuth) to read and switch it.',
  protection:
    'This Shelly has switched itself off for safety. Check the load, and its power_limit, ' +
    'current_limit and voltage_limit settings.',
});
