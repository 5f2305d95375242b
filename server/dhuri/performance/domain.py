from dhuri.core.runtime import Domain
from dhuri.performance.report import EMPLOYEE_PERFORMANCE
from dhuri.performance.router import router

DOMAIN = Domain(routers=[router], reports=[EMPLOYEE_PERFORMANCE])
