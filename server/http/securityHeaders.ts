import type { FastifyHelmetOptions } from '@fastify/helmet';
import { isWebUrl, type Settings } from '../settings.ts';

export function securityHeaders({ STREET_MAP }: Settings): FastifyHelmetOptions {
  const streets = STREET_MAP && isWebUrl(STREET_MAP) ? [new URL(STREET_MAP).origin] : [];
  return {
    contentSecurityPolicy: {
      // Helmet's defaults include upgrade-insecure-requests, which breaks plain HTTP on a local network.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        // React Native for Web and MapLibre write their styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...streets],
        fontSrc: ["'self'", 'data:', ...streets],
        connectSrc: ["'self'", 'data:', 'blob:', ...streets],
        workerSrc: ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // The address of a page holds its route code.
    referrerPolicy: { policy: 'no-referrer' },
    xFrameOptions: { action: 'deny' },
    // The operator's other subdomains are not this server's to decide for.
    strictTransportSecurity: { includeSubDomains: false },
    // Over plain HTTP, browsers ignore these two and report an error for each.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  };
}
