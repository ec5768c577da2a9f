import { serveFolder } from './static-server.mjs';
import { WEB_BUILD } from './workspace.mjs';

const port = Number(process.env.PORT ?? 8081);
try {
  const { url } = await serveFolder(WEB_BUILD, port);
  console.log(`Jobsite Toolkit is running at ${url}`);
} catch (error) {
  if (error.code !== 'EADDRINUSE') throw error;
  console.error(`Port ${port} is in use. Stop what is using it, or set PORT to another.`);
  process.exit(1);
}
