"""Imports every model module, so that `metadata` describes the complete schema."""

import roamlark.account_deletion.models
import roamlark.analytics.models
import roamlark.auth.models
import roamlark.concierge.models
import roamlark.consents.models
import roamlark.esims.models
import roamlark.games.models
import roamlark.places.models
import roamlark.plans.models
import roamlark.rides.models
import roamlark.stars.models
import roamlark.subscriptions.models
import roamlark.trip_planner.models
import roamlark.users.models  # noqa: F401
from roamlark.core.database import Base

metadata = Base.metadata
