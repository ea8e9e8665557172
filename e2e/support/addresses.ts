export const apiPort = Number(process.env.E2E_PORT ?? 4300);
export const previewPort = apiPort + 1;
export const apiUrl = `http://127.0.0.1:${apiPort}`;
export const previewUrl = `http://127.0.0.1:${previewPort}`;
