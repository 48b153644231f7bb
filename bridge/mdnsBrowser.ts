import type { MdnsBrowser } from '@sconce/core/hub';
import type { Bonjour } from 'bonjour-service';

export function createBonjourBrowser(bonjour: Bonjour): MdnsBrowser {
  return (serviceType, handlers) => {
    const browser = bonjour.find(serviceType);
    browser.on('up', handlers.onResolve);
    browser.on('txt-update', handlers.onResolve);
    browser.on('srv-update', handlers.onResolve);
    browser.on('down', (service) => handlers.onRemove(service.name));
    return () => browser.stop();
  };
}
