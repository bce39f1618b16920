import { Router } from 'express';
import { privacyPage } from '../pages/privacy.js';
import { supportPage } from '../pages/support.js';

const pageUnless = (operatorsUrl, page) => (_request, response) =>
  operatorsUrl ? response.redirect(operatorsUrl) : response.type('html').send(page);

/** What the backend serves beside the API and the web build. */
export function createSiteRouter({ routes, services, config, reply }) {
  let apiDescription;

  return Router()
    .get('/health', async (_request, response) => {
      const health = await services.health.check();
      reply(response, health.status === 'ok' ? 200 : 503, health);
    })
    .get('/openapi.json', async (_request, response) => {
      // On first use, because most installations never ask for it.
      apiDescription ??= (await import('./openApi.js')).describeApi(routes);
      response.json(apiDescription);
    })
    .get('/privacy', pageUnless(config.privacyUrl, privacyPage(config)))
    .get('/support', pageUnless(config.supportUrl, supportPage(config)));
}
