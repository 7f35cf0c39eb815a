import { launch } from "./launcher.js";

launch(process.argv[2], process.argv.slice(3));
