export { AddDomainScreen as default } from "../../../src/features/domains/add-domain-screen.tsx";
