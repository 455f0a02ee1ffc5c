/** The preview is served by the backend that it talks to. */
export const API_URL = window.location.origin;
