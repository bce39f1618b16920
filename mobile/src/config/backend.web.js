/** The backend serves the web build itself, and its security policy allows no other. */
export const builtInBackend = () => window.location.origin;

export const CAN_CHOOSE_BACKEND = false;
