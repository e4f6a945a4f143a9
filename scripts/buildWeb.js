// Builds the browser app into mobile/dist when its sources have changed.
import { ensureDependencies } from "./support/dependencies.js";
import { ensureWebApp } from "./support/webApp.js";

ensureDependencies();
ensureWebApp();
