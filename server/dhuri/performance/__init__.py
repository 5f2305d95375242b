"""Goals and reviews, beside figures from attendance and the shop floor."""
