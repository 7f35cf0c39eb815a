export { DomainScreen as default } from "../../../../src/features/domains/domain-screen.tsx";
